import { formatCount } from "../../../rules/format.js";
import { countWrittenRecords } from "../../../rules/imports.js";
import { isConnectionError } from "../../Api/client.js";
import { Button, Notice, ProgressBar } from "../../Components/index.js";
import { IMPORT_KINDS } from "./importKinds.js";

const isRetryable = error =>
    isConnectionError(error) || error.status === 429 || error.status >= 500;

const describeProgress = ({ uploadedFraction, isCommitting }) => {
    if (uploadedFraction < 1) {
        return `Sending the file, ${Math.floor(uploadedFraction * 100)}%`;
    }
    return isCommitting ? "Saving…" : "Checking the rows…";
};

const describeCommitError = error =>
    isConnectionError(error)
        ? "Needs connection. It is safe to import again: nothing is counted twice."
        : error.message;

const ImportFooter = ({ kind, importer }) => {
    const { preview, previewError, commitError } = importer;
    if (previewError) {
        return isRetryable(previewError) ? (
            <Button label="Try again" onPress={importer.retryPreview} />
        ) : (
            <Button label="Choose another file" onPress={importer.pickFile} />
        );
    }
    if (importer.isBusy || !preview) {
        return (
            <>
                <ProgressBar fraction={importer.uploadedFraction} />
                <Button label={describeProgress(importer)} isBusy />
            </>
        );
    }
    if (preview.questions.length > 0) {
        return (
            <Button
                label={`Answer ${formatCount(preview.questions.length, "question")} first`}
                disabled
            />
        );
    }
    const writtenCount = countWrittenRecords(preview);
    if (writtenCount === 0) {
        return <Button label="Nothing new to import" disabled />;
    }
    return (
        <>
            <Notice message={commitError && describeCommitError(commitError)} />
            <Button
                label={`Import ${formatCount(writtenCount, IMPORT_KINDS[kind].noun)}`}
                icon="check"
                onPress={importer.commitImport}
            />
        </>
    );
};

export default ImportFooter;
