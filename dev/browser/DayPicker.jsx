const DayPicker = ({ label, day, onChange }) => (
    <input
        type="date"
        className="stand-in"
        aria-label={label}
        defaultValue={day}
        onChange={({ target }) => target.value && onChange(target.value)}
    />
);

export default DayPicker;
