import { Feather } from "@react-native-vector-icons/feather/static";
import { memo } from "react";
import { tones } from "../Config/theme.js";

const Icon = ({ name, size = 20, tone = "default" }) => (
    <Feather name={name} size={size} color={tones[tone].text} aria-hidden />
);

export default memo(Icon);
