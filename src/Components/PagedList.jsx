import { useState } from "react";
import LoadingState from "./LoadingState.jsx";
import QueryContent from "./QueryContent.jsx";
import RecordList from "./RecordList.jsx";
import StateMessage from "./StateMessage.jsx";

/** A RecordList over useServerList, with paging, pull to refresh and every state. `empty` is StateMessage props. */
const PagedList = ({ query, empty, ...props }) => {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const refreshList = async () => {
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
    };
    return (
        <RecordList
            {...props}
            records={query.isSuccess ? query.data : []}
            emptyState={
                <QueryContent query={query}>
                    {() => <StateMessage {...empty} />}
                </QueryContent>
            }
            onEndReached={() =>
                query.hasNextPage &&
                !query.isFetchingNextPage &&
                query.fetchNextPage()
            }
            ListFooterComponent={
                query.isFetchingNextPage ? <LoadingState /> : null
            }
            refreshing={isRefreshing}
            onRefresh={refreshList}
        />
    );
};

export default PagedList;
