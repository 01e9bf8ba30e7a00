import { formatQuantity } from "../../../rules/format.js";
import { AmountCard, ListRow, RecordList } from "../../Components/index.js";
import { formatSignedQuantity } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const compareByImpact = (left, right) =>
    Math.abs(right.value) - Math.abs(left.value);

const CountDifferences = ({ count, details }) => {
    const { formatMoney } = useSession();
    const renderLine = line => {
        const isMatch = Number(line.difference) === 0;
        return (
            <ListRow
                title={line.name}
                details={`Expected ${formatQuantity(line.expectedQty)}, counted ${formatQuantity(line.countedQty)}`}
                value={
                    isMatch ? "Matches" : formatSignedQuantity(line.difference)
                }
                valueTone={isMatch ? "success" : "danger"}
                valueDetails={!isMatch && formatMoney(line.value)}
            />
        );
    };
    return (
        <RecordList
            records={[...count.lines].sort(compareByImpact)}
            header={
                <AmountCard
                    label="Differences at cost"
                    value={formatMoney(count.value)}
                    details={details}
                />
            }
            renderRecord={renderLine}
        />
    );
};

export default CountDifferences;
