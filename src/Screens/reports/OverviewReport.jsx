import Big from "big.js";
import { formatCount, formatQuantity } from "../../../rules/format.js";
import { Badge, Divider, Row, Text, ValueRow } from "../../Components/index.js";
import { formatSignedQuantity, joinDetails } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import RankedTotals from "./RankedTotals.jsx";

const describeGrowth = ({ total, previousTotal }) => {
    if (Number(previousTotal) <= 0) {
        return null;
    }
    const percent = Big(total)
        .minus(previousTotal)
        .times(100)
        .div(previousTotal)
        .round(1);
    return {
        label: `${formatSignedQuantity(percent)}%`,
        tone: percent.lt(0) ? "danger" : "success",
    };
};

const OverviewReport = ({ items: branches, summary }) => {
    const { formatMoney } = useSession();
    const growth = describeGrowth(summary);
    return (
        <>
            <Row wrap>
                <Text variant="headline">{formatMoney(summary.total)}</Text>
                {growth && <Badge {...growth} />}
            </Row>
            <ValueRow
                label="The period before"
                value={formatMoney(summary.previousTotal)}
            />
            <ValueRow
                label="Number of sales"
                value={formatQuantity(summary.count)}
            />
            <ValueRow
                label="Average sale"
                value={formatMoney(summary.averageSale)}
            />
            <ValueRow
                label="Discounts"
                value={formatMoney(summary.discounts)}
            />
            <ValueRow label="Returns" value={formatMoney(summary.returns)} />
            <ValueRow label="Tax included" value={formatMoney(summary.tax)} />
            <ValueRow
                label="Gross margin"
                value={formatMoney(summary.margin)}
            />
            {branches.length > 1 && (
                <>
                    <Divider />
                    <RankedTotals
                        rows={branches}
                        describeRow={({ count, margin }) =>
                            joinDetails(
                                formatCount(count, "sale"),
                                `${formatMoney(margin)} margin`,
                            )
                        }
                    />
                </>
            )}
        </>
    );
};

export default OverviewReport;
