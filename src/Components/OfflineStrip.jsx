import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../rules/format.js";
import { joinDetails } from "../Config/labels.js";
import { sizes, space, tones } from "../Config/theme.js";
import { useQueueEntries } from "../Hooks/useCatalogue.js";
import { isUnsettled } from "../Offline/queueEntries.js";
import { useConnectionStore } from "../stores/connectionStore.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const OfflineStrip = () => {
    const navigation = useNavigation();
    const isOnline = useConnectionStore(connection => connection.isOnline);
    const entries = useQueueEntries();
    if (isOnline && entries.length === 0) {
        return null;
    }
    const waitingCount = entries.filter(isUnsettled).length;
    const setAsideCount = entries.length - waitingCount;
    const content = (
        <>
            <Icon
                name={isOnline ? "upload-cloud" : "wifi-off"}
                tone="warning"
                size={16}
            />
            <Text variant="tag" tone="warning" style={styles.text}>
                {joinDetails(
                    !isOnline && "Offline",
                    waitingCount > 0 &&
                        `${formatCount(waitingCount, "sale")} waiting to send`,
                    setAsideCount > 0 &&
                        `${formatCount(setAsideCount, "sale")} set aside`,
                )}
            </Text>
        </>
    );
    return entries.length > 0 ? (
        <Touchable
            aria-live="polite"
            style={[styles.strip, styles.touchable]}
            onPress={() => navigation.navigate("UnsentSales")}
        >
            {content}
        </Touchable>
    ) : (
        <View aria-live="polite" style={styles.strip}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: {
        padding: space.sm,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        backgroundColor: tones.warning.tint,
    },
    touchable: { minHeight: sizes.touchTarget },
    text: { flexShrink: 1 },
});

export default memo(OfflineStrip);
