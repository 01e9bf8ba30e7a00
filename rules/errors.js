/** A business rule refused an action. `message` is shown to the user as is. */
export class RuleError extends Error {
    constructor(code, message) {
        super(message);
        this.name = "RuleError";
        this.code = code;
    }
}
