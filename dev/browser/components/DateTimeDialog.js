import { format } from 'date-fns';
import { Modal } from 'react-native';

const MODES = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onConfirm,
  onDismiss,
}) {
  const { label, pattern } = MODES[mode];
  const formatLimit = (limit) => (limit && mode === 'date' ? format(limit, pattern) : undefined);

  function submitForm(event) {
    event.preventDefault();
    // The native pickers also keep the part of `value` that they do not show.
    const { date, time } = {
      date: format(value, MODES.date.pattern),
      time: format(value, MODES.time.pattern),
      [mode]: event.currentTarget.elements.picked.value,
    };
    onConfirm(new Date(`${date}T${time}`));
  }

  return (
    <Modal transparent aria-label={`${label} picker`} onRequestClose={onDismiss}>
      <div className="dialog-backdrop" style={{ colorScheme: isDark ? 'dark' : 'light' }}>
        <form className="card" onSubmit={submitForm}>
          <label>
            {label}
            <input
              required
              name="picked"
              type={mode}
              defaultValue={format(value, pattern)}
              min={formatLimit(minimumDate)}
              max={formatLimit(maximumDate)}
            />
          </label>
          <div className="dialog-actions">
            <button type="button" onClick={onDismiss}>
              Cancel
            </button>
            <button type="submit">OK</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
