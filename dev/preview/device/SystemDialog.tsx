import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

interface DialogContent {
  title: string;
  /** Button labels. Escape selects the first. */
  actions: [string, ...string[]];
  children?: ReactNode;
}

interface SystemDialogProps extends DialogContent {
  onAction(action: string): void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a dialog of the phone's operating system. */
export function SystemDialog({
  title,
  actions,
  children,
  onAction,
}: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={title}
      onCancel={() => onAction(actions[0])}
    >
      <h2>{title}</h2>
      {children}
      <div className="dialog-actions">
        {actions.map((action) => (
          <button key={action} className="pill-button" onClick={() => onAction(action)}>
            {action}
          </button>
        ))}
      </div>
    </dialog>,
    document.body,
  );
}

/** Resolves with the label of the selected action. */
export function showSystemDialog(content: DialogContent): Promise<string> {
  const root = createRoot(document.createElement('div'));
  return new Promise<string>((resolve) => {
    root.render(<SystemDialog {...content} onAction={resolve} />);
  }).finally(() => root.unmount());
}
