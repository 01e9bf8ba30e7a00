const Viewfinder = ({ isActive, onScan }) => {
    const handleKeyDown = ({ key, target }) => {
        if (key === "Enter" && target.value) {
            onScan(target.value);
            target.value = "";
        }
    };
    return (
        <input
            className="stand-in viewfinder"
            aria-label="Code in view"
            placeholder="Type a code, then Enter"
            disabled={!isActive}
            onKeyDown={handleKeyDown}
        />
    );
};

let isPermissionGranted = false;

export const scanner = {
    requestPermission: async () => {
        // eslint-disable-next-line no-alert -- stands in for the system's permission prompt
        isPermissionGranted ||= window.confirm(
            "Allow Tillgrove to use the camera?",
        );
        return isPermissionGranted;
    },
    Viewfinder,
};
