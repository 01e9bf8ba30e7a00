import { getCount } from "../../Api/stock.js";
import { QueryContent, Screen } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useServerRecord } from "../../Hooks/useServerData.js";
import CountDifferences from "./CountDifferences.jsx";

const CountDetailScreen = ({ route }) => {
    const query = useServerRecord({
        name: "count",
        request: getCount,
        params: route.params.countId,
    });
    return (
        <Screen title="Posted count" hasList>
            <QueryContent query={query}>
                {count => (
                    <CountDifferences
                        count={count}
                        details={joinDetails(
                            count.userName,
                            formatRecentTime(count.createdAt),
                        )}
                    />
                )}
            </QueryContent>
        </Screen>
    );
};

export default CountDetailScreen;
