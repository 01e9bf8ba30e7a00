import { View } from "react-native";

const Gradient = ({ colors, style, children }) => (
    <View
        style={[
            style,
            { backgroundImage: `linear-gradient(135deg, ${colors.join()})` },
        ]}
    >
        {children}
    </View>
);

export default Gradient;
