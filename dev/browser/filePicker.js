import { createDomElement } from "./dom.js";

export const filePicker = {
    pickSpreadsheet: () =>
        new Promise(resolve => {
            createDomElement("input", {
                type: "file",
                accept: ".csv,.tsv,.txt,.xlsx",
                onchange: ({ target }) => resolve(target.files[0]),
                oncancel: () => resolve(null),
            }).click();
        }),
};
