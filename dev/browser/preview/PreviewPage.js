import { ControlPanel } from './ControlPanel';

/** The app runs in a frame so that its window size, modals and sheets are a phone's. */
export function PreviewPage() {
  return (
    <main className="preview">
      <iframe className="device-frame" title="VisitSeal" src={window.location.href} />
      <ControlPanel />
    </main>
  );
}
