import { StyleSheet, View } from "react-native";
import { formatQuantity } from "../../../rules/format.js";
import { Card, Divider, Row, Text, ValueRow } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { IMPORT_KINDS } from "./importKinds.js";

const CountsCard = ({ kind, report }) => {
    const { branch } = useSession();
    const { branchField, branchLabel } = IMPORT_KINDS[kind];
    const { created, updated, unchanged, skipped, columns } = report;
    const figures = [
        { label: "New", count: created, tone: "success" },
        { label: "Changed", count: updated - unchanged, tone: "brand" },
        { label: "Same", count: unchanged, tone: "default" },
        { label: "Skipped", count: skipped, tone: "danger" },
    ];
    return (
        <Card>
            <Row wrap>
                {figures.map(({ label, count, tone }) => (
                    <View key={label} accessible style={styles.figure}>
                        <Text variant="title" tone={count > 0 ? tone : "muted"}>
                            {formatQuantity(count)}
                        </Text>
                        <Text variant="caption" tone="muted">
                            {label}
                        </Text>
                    </View>
                ))}
            </Row>
            {branchField in columns && (
                <>
                    <Divider />
                    <ValueRow label={branchLabel} value={branch.name} />
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    figure: { flexGrow: 1, alignItems: "center" },
});

export default CountsCard;
