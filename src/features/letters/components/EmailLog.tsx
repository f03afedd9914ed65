import { InkText } from "@/src/components/ui/InkText";
import { Panel } from "@/src/components/ui/Panel";
import { momentLabel } from "@/src/domain/dateLabels";
import type { MailLogEntry, MailResult } from "@/src/domain/records";

const LOG_LABELS: Record<MailResult, string> = {
  sent: "Sent",
  saved: "Saved as a draft",
  cancelled: "Cancelled",
  failed: "Failed",
  opened: "Opened in the mail app",
};

export function EmailLog({ entries }: { entries: MailLogEntry[] }) {
  return (
    <Panel title="Email log">
      {entries.map(({ at, result }, index) => (
        <InkText key={index} ink={result === "failed" ? "berry" : "muted"}>
          {`${LOG_LABELS[result]} · ${momentLabel(at)}`}
        </InkText>
      ))}
    </Panel>
  );
}
