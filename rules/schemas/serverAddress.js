import { object } from "yup";
import { defineText, requireField } from "./fields.js";

const ADDRESS_PATTERN =
    /^https?:\/\/([a-z0-9]([a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~-]+)*$/;

// Queued sales are matched to their server by this text, so equal addresses must be spelled alike.
const normalizeAddress = address =>
    address &&
    (address.includes("://") ? address : `https://${address}`)
        .replace(/^[^/]+\/\/[^/]+/, origin => origin.toLowerCase())
        .replace(/\/+$/, "");

export const createServerAddressSchema = ({ requiresHttps }) =>
    object({
        serverUrl: requireField(defineText("Server address"))
            .transform(normalizeAddress)
            .matches(
                ADDRESS_PATTERN,
                "Enter an address such as till.myshop.com.",
            )
            .test({
                message:
                    "The address must start with https://, so that your data is encrypted.",
                skipAbsent: true,
                test: address =>
                    !requiresHttps || address.startsWith("https://"),
            }),
    });
