import { useNavigation } from "@react-navigation/native";
import { flagNoteSchema } from "../../../rules/schemas/flags.js";
import { markFlagSeen } from "../../Api/flags.js";
import { FormSheet, FormText, MenuRow, Text } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { getFlagKind } from "./flagKinds.js";
import RefusedSaleDetails from "./RefusedSaleDetails.jsx";

const FlagSheet = ({ flag, onClose }) => {
    const navigation = useNavigation();
    const { title, source } = getFlagKind(flag);
    const form = useSubmitForm({
        schema: flagNoteSchema,
        defaultValues: { note: flag.note ?? "" },
        request: values => markFlagSeen(flag.id, values),
        onSuccess: onClose,
    });
    const openSource = () => {
        onClose();
        navigation.navigate(source.screen, { [source.param]: flag.refId });
    };
    return (
        <FormSheet
            form={form}
            title={title}
            submitLabel={flag.seenAt ? "Save note" : "Mark as seen"}
            onClose={onClose}
        >
            <Text>{flag.message}</Text>
            {flag.details?.description && <RefusedSaleDetails flag={flag} />}
            {source && (
                <MenuRow
                    icon="external-link"
                    label={source.label}
                    onPress={openSource}
                />
            )}
            <FormText
                form={form}
                name="note"
                label="Note"
                placeholder="Optional"
                hint={
                    flag.seenAt &&
                    `Seen by ${flag.seenByName}, ${formatRecentTime(flag.seenAt)}`
                }
                isLast
            />
        </FormSheet>
    );
};

export default FlagSheet;
