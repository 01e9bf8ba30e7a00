import { isConnectionError } from "../../Api/client.js";
import {
    Button,
    Card,
    ListRow,
    LoadingState,
    Notice,
    StateMessage,
    ValueRow,
} from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import ColumnsCard from "./ColumnsCard.jsx";
import CountsCard from "./CountsCard.jsx";
import { IMPORT_KINDS } from "./importKinds.js";
import ProblemsCard from "./ProblemsCard.jsx";
import QuestionNotice from "./QuestionNotice.jsx";

const PreviewFailure = ({ error }) =>
    isConnectionError(error) ? (
        <StateMessage
            icon="wifi-off"
            tone="warning"
            title={error.message}
            message="Try again when the phone reaches the server. Your file and answers are kept."
        />
    ) : (
        <StateMessage
            icon="alert-circle"
            tone="danger"
            title="Could not read this file"
            message={error.message}
        />
    );

const SamplesCard = ({ kind, samples }) => {
    const { formatMoney } = useSession();
    return (
        <Card title="The first rows">
            {samples.map((sample, index) => (
                <ValueRow
                    key={index}
                    label={sample.name}
                    {...IMPORT_KINDS[kind].describeSample(sample, formatMoney)}
                />
            ))}
        </Card>
    );
};

const PreviewReport = ({ kind, importer }) => {
    const { preview, previewError, isBusy, applyAnswer } = importer;
    if (previewError) {
        return <PreviewFailure error={previewError} />;
    }
    if (!preview) {
        return <LoadingState />;
    }
    const answerProps = {
        kind,
        preview,
        disabled: isBusy,
        onAnswer: applyAnswer,
    };
    return (
        <>
            {preview.questions.map(question => (
                <QuestionNotice
                    key={question.message}
                    question={question}
                    {...answerProps}
                />
            ))}
            {preview.questions.length === 0 && (
                <CountsCard kind={kind} report={preview} />
            )}
            {preview.notices.map(notice => (
                <Notice key={notice} tone="brand" message={notice} />
            ))}
            {preview.samples.length > 0 && (
                <SamplesCard kind={kind} samples={preview.samples} />
            )}
            <ProblemsCard report={preview} />
            <ColumnsCard {...answerProps} />
        </>
    );
};

const ImportPreview = ({ kind, importer }) => (
    <>
        <ListRow icon="file-text" title={importer.file.name ?? "Your file"}>
            <Button
                label="Change"
                aria-label="Change file"
                variant="link"
                disabled={importer.isBusy}
                onPress={importer.pickFile}
            />
        </ListRow>
        <PreviewReport kind={kind} importer={importer} />
    </>
);

export default ImportPreview;
