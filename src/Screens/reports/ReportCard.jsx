import { useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_PAGE_SIZE } from "../../../rules/limits.js";
import { getReport } from "../../Api/reports.js";
import {
    Button,
    Card,
    IconButton,
    QueryContent,
    Text,
} from "../../Components/index.js";
import { space } from "../../Config/theme.js";
import { useServerRecord } from "../../Hooks/useServerData.js";
import { useShareCsv } from "../../Hooks/useSharing.js";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_FACTOR = 4;

/** Loads the report `name`, hands it to `Content`, and offers it as CSV. */
const ReportCard = ({
    name,
    title,
    filter,
    Content,
    emptyMessage = "No sales in this period.",
}) => {
    const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
    const query = useServerRecord({
        name: "report",
        request: getReport,
        params: { ...filter, name, limit },
    });
    const shareCsv = useShareCsv(name, filter);
    return (
        <Card
            title={title}
            role="region"
            aria-label={title}
            accessory={
                <IconButton
                    icon="download"
                    label={`Export ${title}`}
                    disabled={shareCsv.isPending}
                    style={styles.export}
                    onPress={shareCsv.run}
                />
            }
        >
            <QueryContent query={query}>
                {report =>
                    report.items.length > 0 ? (
                        <Content {...report} filter={filter} />
                    ) : (
                        <Text tone="muted">{emptyMessage}</Text>
                    )
                }
            </QueryContent>
            {Boolean(query.data?.next) && limit < MAX_PAGE_SIZE && (
                <Button
                    label="Show more"
                    variant="link"
                    onPress={() =>
                        setLimit(
                            Math.min(limit * ROW_COUNT_FACTOR, MAX_PAGE_SIZE),
                        )
                    }
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ export: { margin: -space.sm } });

export default ReportCard;
