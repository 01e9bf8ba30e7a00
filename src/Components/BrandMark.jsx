import Svg, { Path, Rect } from "react-native-svg";
import { palette } from "../Config/theme.js";

/** Tillgrove's mark: a seedling growing out of a till drawer. */
const BrandMark = ({ size }) => (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
        <Rect width={96} height={96} rx={24} fill={palette.brand} />
        <Path
            d="M46 46C32 47 25 39 25 27c13-1 21 6 21 19Z"
            fill={palette.chartBar}
        />
        <Path
            d="M46 58V41c0-14 9-23 26-22 0 14-8 22-22 23v16Z"
            fill={palette.surface}
        />
        <Rect
            x={22}
            y={56}
            width={52}
            height={21}
            rx={6}
            fill={palette.surface}
        />
        <Rect
            x={39}
            y={64}
            width={18}
            height={5}
            rx={2.5}
            fill={palette.brand}
        />
    </Svg>
);

export default BrandMark;
