import { ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import {
    useSafeAreaFrame,
    useSafeAreaInsets,
} from "react-native-safe-area-context";
import {
    corners,
    palette,
    readableColumn,
    sizes,
    space,
} from "../Config/theme.js";
import IconButton from "./IconButton.jsx";
import KeyboardAvoider from "./KeyboardAvoider.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";
import ToastHost from "./ToastHost.jsx";

const ANIMATION_MS = 180;

/**
 * A bottom sheet, or with `isDialog` a centred dialog; open while it is mounted. `hasList` makes
 * it tall and leaves scrolling to its list. `hasInput` stops a stray tap outside from closing it.
 */
const Sheet = ({
    title,
    onShow,
    onClose,
    footer,
    isDialog,
    hasList,
    hasInput,
    children,
}) => {
    const { top, bottom } = useSafeAreaInsets();
    // Before Android 15 the window's dimensions exclude the system bars.
    const { width, height } = useSafeAreaFrame();
    return (
        <Modal
            isVisible
            aria-label={title}
            animationIn={isDialog ? "fadeIn" : "slideInUp"}
            animationInTiming={ANIMATION_MS}
            backdropOpacity={0.5}
            deviceWidth={width}
            deviceHeight={height}
            statusBarTranslucent
            navigationBarTranslucent
            onModalShow={onShow}
            onBackButtonPress={onClose}
            onBackdropPress={() => hasInput || onClose()}
            style={styles.modal}
        >
            <KeyboardAvoider
                style={[
                    isDialog ? styles.centered : styles.docked,
                    { paddingTop: top + space.lg },
                ]}
            >
                <View
                    style={[
                        styles.panel,
                        hasList && styles.tall,
                        isDialog ? styles.dialog : { paddingBottom: bottom },
                    ]}
                >
                    <Row style={styles.header}>
                        <Text
                            variant="heading"
                            role="heading"
                            numberOfLines={3}
                            grow
                        >
                            {title}
                        </Text>
                        <IconButton
                            icon="x"
                            label="Close"
                            tone="muted"
                            onPress={onClose}
                        />
                    </Row>
                    {hasList ? (
                        children
                    ) : (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    )}
                    {footer && <View style={styles.content}>{footer}</View>}
                </View>
            </KeyboardAvoider>
            <ToastHost />
        </Modal>
    );
};

const styles = StyleSheet.create({
    modal: { margin: 0 },
    docked: { justifyContent: "flex-end" },
    centered: { justifyContent: "center", paddingHorizontal: space.md },
    panel: {
        ...readableColumn,
        flexShrink: 1,
        borderTopLeftRadius: corners.sheet,
        borderTopRightRadius: corners.sheet,
        backgroundColor: palette.surface,
    },
    dialog: { maxWidth: 420, borderRadius: corners.sheet },
    tall: { flex: 1, backgroundColor: palette.page },
    header: {
        paddingLeft: space.md,
        paddingRight: space.sm,
        paddingTop: space.sm,
    },
    content: { padding: space.md, paddingTop: space.xs, gap: sizes.cardGap },
});

export default Sheet;
