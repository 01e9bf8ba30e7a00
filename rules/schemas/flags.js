import { object } from "yup";
import { MAX_REASON_LENGTH } from "../limits.js";
import { branchPageQuerySchema, defineBoolean, defineText } from "./fields.js";

export const flagQuerySchema = branchPageQuerySchema.shape({
    seen: defineBoolean("Seen"),
});

export const flagNoteSchema = object({
    note: defineText("Note", MAX_REASON_LENGTH),
});
