import { View } from "react-native";
import { formatCount, formatQuantity } from "../../../rules/format.js";
import {
    Badge,
    Card,
    RecordList,
    Row,
    Sheet,
    SheetButton,
    Text,
} from "../../Components/index.js";

const INLINE_PROBLEM_COUNT = 3;

const Problem = ({ row, column, message, skipped }) => (
    <View>
        <Row>
            <Text variant="label" grow>
                {column ? `Row ${row} · ${column}` : `Row ${row}`}
            </Text>
            {skipped && <Badge label="Row skipped" tone="danger" />}
        </Row>
        <Text variant="caption" tone="muted">
            {message}
        </Text>
    </View>
);

const ProblemsCard = ({ report: { problems, problemCount } }) => {
    if (problemCount === 0) {
        return null;
    }
    const title = formatCount(problemCount, "problem");
    const renderSheet = closeSheet => (
        <Sheet title={title} hasList onClose={closeSheet}>
            <RecordList
                records={problems}
                getKey={(_problem, index) => String(index)}
                renderRecord={problem => (
                    <Card>
                        <Problem {...problem} />
                    </Card>
                )}
            />
        </Sheet>
    );
    return (
        <Card title={title}>
            {problems.slice(0, INLINE_PROBLEM_COUNT).map((problem, index) => (
                <Problem key={index} {...problem} />
            ))}
            {problems.length > INLINE_PROBLEM_COUNT && (
                <SheetButton
                    label={`See ${problems.length < problemCount ? "the first" : "all"} ${formatQuantity(problems.length)}`}
                    variant="link"
                    renderSheet={renderSheet}
                />
            )}
        </Card>
    );
};

export default ProblemsCard;
