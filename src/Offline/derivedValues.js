/** Caches `deriveValue(getSource())` for each function `deriveValue`, until `clearValues()`. */
export const createDerivedValues = getSource => {
    let values = null;
    return {
        hasValue: deriveValue => Boolean(values?.has(deriveValue)),
        getValue: deriveValue => {
            values ??= new Map();
            if (!values.has(deriveValue)) {
                values.set(deriveValue, deriveValue(getSource()));
            }
            return values.get(deriveValue);
        },
        clearValues: () => {
            values = null;
        },
    };
};
