import { useSession } from "../../Hooks/useSession.js";
import OpenShiftForm from "../shifts/OpenShiftForm.jsx";
import Till from "./Till.jsx";

const TillScreen = () =>
    useSession().openShift ? (
        <Till />
    ) : (
        <OpenShiftForm
            title="Point of sale"
            prompt="Open a shift to start selling"
        />
    );

export default TillScreen;
