import ErrorState from "./ErrorState.jsx";
import LoadingState from "./LoadingState.jsx";

/** Renders `children(data)`, or the query's loading, failed or offline state. */
const QueryContent = ({ query, children }) => {
    if (query.error) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.isPending ? <LoadingState /> : children(query.data);
};

export default QueryContent;
