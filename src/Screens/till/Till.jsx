import { useState } from "react";
import { Screen } from "../../Components/index.js";
import TillPanes from "./TillPanes.jsx";
import TillSheet from "./TillSheet.jsx";
import { useDeferredHasLines } from "./useDeferredHasLines.js";

const Till = () => {
    const hasLines = useDeferredHasLines();
    const [sheet, setSheet] = useState(null);
    return (
        <Screen
            title="Point of sale"
            hasList
            isWide
            actions={[
                hasLines && {
                    icon: "trash-2",
                    label: "Clear cart",
                    onPress: () => setSheet({ name: "clear" }),
                },
            ]}
        >
            <TillPanes isPaused={Boolean(sheet)} onOpenSheet={setSheet} />
            {sheet && <TillSheet {...sheet} onClose={() => setSheet(null)} />}
        </Screen>
    );
};

export default Till;
