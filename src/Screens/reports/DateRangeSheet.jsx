import { reportQuerySchema } from "../../../rules/schemas/reports.js";
import { ChipGroup, FormDay, FormSheet, Row } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { PRESET_NAMES } from "./dateRanges.js";

const PRESET_OPTIONS = PRESET_NAMES.map(name => ({ value: name, label: name }));

const DateRangeSheet = ({ range, onChange, onClose }) => {
    const applyRange = nextRange => {
        onChange(nextRange);
        onClose();
    };
    const form = useSubmitForm({
        schema: reportQuerySchema,
        defaultValues: { from: range.from, to: range.to },
        request: applyRange,
        isReadOnly: true,
    });
    return (
        <FormSheet
            form={form}
            title="Choose the days"
            submitLabel="Show these days"
            onClose={onClose}
        >
            <ChipGroup
                label="Period"
                options={PRESET_OPTIONS}
                value={range.preset}
                onChange={preset => applyRange({ preset })}
            />
            <Row alignTop>
                <FormDay form={form} name="from" label="From" />
                <FormDay form={form} name="to" label="To" />
            </Row>
        </FormSheet>
    );
};

export default DateRangeSheet;
