import { StyleSheet, View } from "react-native";
import { ProgressBar, ValueRow } from "../../Components/index.js";
import { space } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";

/** Rows of `{name, total}`, each with a bar against the largest. */
const RankedTotals = ({ rows, describeRow }) => {
    const { formatMoney } = useSession();
    const maxTotal = Math.max(...rows.map(({ total }) => Number(total)));
    return rows.map((row, index) => (
        <View key={index} style={styles.row}>
            <ValueRow
                label={row.name}
                details={describeRow(row)}
                value={formatMoney(row.total)}
            />
            <ProgressBar fraction={maxTotal > 0 ? row.total / maxTotal : 0} />
        </View>
    ));
};

const styles = StyleSheet.create({ row: { gap: space.xs } });

export default RankedTotals;
