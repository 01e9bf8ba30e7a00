import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
    elevations,
    palette,
    readableColumn,
    sizes,
    space,
} from "../Config/theme.js";
import IconButton from "./IconButton.jsx";
import KeyboardAvoider from "./KeyboardAvoider.jsx";
import OfflineStrip from "./OfflineStrip.jsx";
import TitleBar from "./TitleBar.jsx";
import Toolbar from "./Toolbar.jsx";

/**
 * The frame of every screen. `toolbar` stays above the content and `footer` below it.
 * The content scrolls, unless `hasList` says that it holds a list which scrolls itself.
 * `addAction` (`{label, onPress}`) shows the round add button.
 */
const Screen = ({
    title,
    titleContent,
    actions,
    toolbar,
    footer,
    addAction,
    hasList,
    isWide,
    children,
}) => {
    const { bottom, left, right } = useSafeAreaInsets();
    const column = !isWide && readableColumn;
    return (
        <KeyboardAvoider style={styles.page}>
            <TitleBar title={title} actions={actions}>
                {titleContent}
            </TitleBar>
            <OfflineStrip />
            <View
                style={[
                    styles.body,
                    column,
                    { paddingLeft: left, paddingRight: right },
                ]}
            >
                {toolbar && <Toolbar>{toolbar}</Toolbar>}
                {hasList ? (
                    children
                ) : (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                        tabIndex={0}
                    >
                        {children}
                    </ScrollView>
                )}
                {addAction && (
                    <IconButton
                        icon="plus"
                        tone="inverse"
                        isFilled
                        style={styles.addButton}
                        {...addAction}
                    />
                )}
            </View>
            <View
                style={[
                    footer && styles.footerBackground,
                    {
                        paddingBottom: bottom,
                        paddingLeft: left,
                        paddingRight: right,
                    },
                ]}
            >
                {footer && (
                    <View style={[styles.footer, column]}>{footer}</View>
                )}
            </View>
        </KeyboardAvoider>
    );
};

const styles = StyleSheet.create({
    page: { backgroundColor: palette.page },
    body: { flex: 1 },
    content: { flexGrow: 1, padding: space.md, gap: sizes.cardGap },
    footerBackground: {
        backgroundColor: palette.surface,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: palette.line,
    },
    footer: {
        paddingHorizontal: space.md,
        paddingVertical: sizes.cardGap,
        gap: space.sm,
    },
    addButton: {
        position: "absolute",
        right: space.md,
        bottom: space.md,
        width: 56,
        height: 56,
        ...elevations.floating,
    },
});

export default Screen;
