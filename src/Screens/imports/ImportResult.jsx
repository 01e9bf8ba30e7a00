import { formatCount } from "../../../rules/format.js";
import { countWrittenRecords } from "../../../rules/imports.js";
import { Card, StateMessage } from "../../Components/index.js";
import CountsCard from "./CountsCard.jsx";
import { IMPORT_KINDS } from "./importKinds.js";
import ProblemsCard from "./ProblemsCard.jsx";

const ImportResult = ({ kind, report }) => {
    const writtenCount = countWrittenRecords(report);
    return (
        <>
            <Card>
                <StateMessage
                    icon="check"
                    tone="success"
                    title={
                        writtenCount > 0
                            ? `${formatCount(writtenCount, IMPORT_KINDS[kind].noun)} imported`
                            : "This file is already imported"
                    }
                    message="To make changes, edit the file and import it again. Nothing is counted twice."
                />
            </Card>
            <CountsCard kind={kind} report={report} />
            <ProblemsCard report={report} />
        </>
    );
};

export default ImportResult;
