import {
    RecordList,
    RequestButton,
    Screen,
    StateMessage,
} from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useQueueEntries } from "../../Hooks/useCatalogue.js";
import { isUnsettled } from "../../Offline/queueEntries.js";
import UnsentSaleCard from "./UnsentSaleCard.jsx";

const UnsentSalesScreen = () => {
    const { saleQueue } = useRuntime();
    const entries = useQueueEntries();
    return (
        <Screen
            title="Unsent sales"
            hasList
            footer={
                entries.some(isUnsettled) && (
                    <RequestButton
                        label="Send now"
                        icon="upload-cloud"
                        request={saleQueue.flushEntries}
                    />
                )
            }
        >
            <RecordList
                records={entries}
                getKey={entry => entry.sale.id}
                renderRecord={entry => (
                    <UnsentSaleCard key={entry.sale.id} entry={entry} />
                )}
                emptyState={
                    <StateMessage
                        icon="check-circle"
                        tone="success"
                        title="Everything is sent"
                        message="The server has every sale made on this phone."
                    />
                }
            />
        </Screen>
    );
};

export default UnsentSalesScreen;
