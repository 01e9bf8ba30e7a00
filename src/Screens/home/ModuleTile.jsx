import { StyleSheet, View } from "react-native";
import { CountBubble, Icon, Text, Touchable } from "../../Components/index.js";
import { corners, fonts, sizes, space, tones } from "../../Config/theme.js";

const ModuleTile = ({ label, icon, tone, count, onPress }) => {
    const { text, tint } = tones[tone];
    return (
        <>
            <Touchable
                aria-label={label}
                style={[
                    styles.tile,
                    { backgroundColor: tint, borderColor: `${text}33` },
                ]}
                onPress={onPress}
            >
                <View style={[styles.icon, { backgroundColor: `${text}1F` }]}>
                    <Icon name={icon} tone={tone} size={22} />
                </View>
                <Text
                    variant="tag"
                    tone={tone}
                    align="center"
                    style={styles.label}
                >
                    {label}
                </Text>
            </Touchable>
            <CountBubble count={count} />
        </>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        paddingVertical: sizes.cardGap,
        paddingHorizontal: space.xs,
        alignItems: "center",
        gap: space.sm,
        borderWidth: 1,
        borderRadius: corners.card,
    },
    icon: { padding: 11, borderRadius: corners.card },
    label: { fontFamily: fonts.semiBold },
});

export default ModuleTile;
