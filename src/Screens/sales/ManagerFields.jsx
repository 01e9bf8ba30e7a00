import { FormText, Notice } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";

/** Lets a manager authorize one action on a cashier's phone. Hidden from those who hold `permission`. */
const ManagerFields = ({ form, permission }) =>
    !useSession().hasPermission(permission) && (
        <>
            <Notice
                tone="brand"
                message="A manager must allow this. They will not be signed in."
            />
            <FormText
                form={form}
                name="manager.email"
                label="Manager's email"
                kind="email"
                autoComplete="off"
            />
            <FormText
                form={form}
                name="manager.password"
                label="Manager's password"
                kind="password"
                autoComplete="off"
                importantForAutofill="no"
                isLast
            />
        </>
    );

export default ManagerFields;
