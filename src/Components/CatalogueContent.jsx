import { useRuntime } from "../Config/runtimeContext.js";
import { useCatalogueState } from "../Hooks/useCatalogue.js";
import ErrorState from "./ErrorState.jsx";
import LoadingState from "./LoadingState.jsx";
import ProgressBar from "./ProgressBar.jsx";
import StateMessage from "./StateMessage.jsx";

/** Renders `children` once the phone holds a whole catalogue, and the first download's progress until then. */
const CatalogueContent = ({ children }) => {
    const { catalogue } = useRuntime();
    const { isComplete, loadedCount, totalCount, error } = useCatalogueState();
    if (isComplete) {
        return children;
    }
    if (error) {
        return <ErrorState error={error} onRetry={catalogue.syncChanges} />;
    }
    if (!totalCount) {
        return <LoadingState />;
    }
    const fraction = Math.min(loadedCount / totalCount, 1);
    return (
        <StateMessage
            icon="download-cloud"
            title="Getting your shop ready"
            message={`${Math.floor(fraction * 100)}% of products and customers downloaded.`}
        >
            <ProgressBar fraction={fraction} />
        </StateMessage>
    );
};

export default CatalogueContent;
