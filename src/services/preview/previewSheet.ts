/** Stands in for a sheet of the phone's own, so it is the browser's dialog and not the app's. */
import { countsAsPress, noteTouch } from "../touchService";

type Sheet<Answer> = {
  title: string;
  message: string;
  fields?: { label: string; value: string; rows: number }[];
  answers: Record<string, Answer>;
  dismissed: Answer;
};

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, css: string, text = "") {
  const node = document.createElement(tag);
  node.style.cssText = css;
  node.textContent = text;
  return node;
}

export function showPreviewSheet<Answer>(sheet: Sheet<Answer>) {
  const dialog = element(
    "dialog",
    "color-scheme:light dark;box-sizing:border-box;width:min(90vw,380px);padding:20px;border:2px dashed gray;border-radius:16px;font:16px/1.4 system-ui,sans-serif",
  );
  dialog.ariaLabel = `Preview: ${sheet.title}`;
  dialog.append(
    element("strong", "letter-spacing:1px;font-size:14px", "Preview"),
    element("h2", "margin:4px 0;font-size:20px", sheet.title),
    element("p", "margin:0 0 12px", sheet.message),
  );
  for (const { label, value, rows } of sheet.fields ?? []) {
    const row = element("label", "display:grid;margin-bottom:8px", label);
    const input = element("textarea", "min-height:48px;font:inherit;resize:none");
    row.append(Object.assign(input, { value, rows, ariaLabel: label }));
    dialog.append(row);
  }

  return new Promise<Answer>((resolve) => {
    const answerWith = (answer: Answer) => () => {
      dialog.remove();
      resolve(answer);
    };
    for (const [label, answer] of Object.entries(sheet.answers)) {
      const button = element(
        "button",
        "width:100%;min-height:48px;margin-top:8px;font:inherit",
        label,
      );
      button.onclick = ({ pageX, pageY, timeStamp }) =>
        countsAsPress({ pageX, pageY, timeStamp }) && answerWith(answer)();
      dialog.append(button);
    }
    dialog.onpointerdown = noteTouch;
    dialog.onclose = answerWith(sheet.dismissed);
    document.body.append(dialog);
    dialog.showModal();
  });
}
