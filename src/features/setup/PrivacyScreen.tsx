import { PageFrame } from "@/src/components/PageFrame";
import { InkText } from "@/src/components/ui/InkText";
import { Panel } from "@/src/components/ui/Panel";

const SECTIONS = {
  "What is stored": [
    "Nicknames, wishes, pictures, letters, opened doors, the email log and your reminder choice, all on this device only.",
    "There are no accounts, ads or analytics, and the makers of this app receive nothing. A picture is kept without the place where it was taken.",
    "In Parent Mode, Delete Postbox removes one child's things and Delete All Data removes everything.",
  ],
  "What backups hold": [
    "If you back up this device, the backup includes this app's data. It is kept by your backup provider, and deleting something here does not change a backup already made.",
    "On an iPhone or iPad that is everything. On Android, a cloud backup holds the words and small copies of the pictures; a move straight to a new phone takes the full pictures too.",
  ],
  "What uses the network": [
    "Only two things, and only a parent can start them.",
    "Opening a wish's link loads that website, which sees the visit as it would any other.",
    "Send Copy hands the letter and the list, without pictures, to your own mail app. Nothing is sent until you send it.",
  ],
};

export function PrivacyScreen() {
  return (
    <PageFrame header={{ title: "Privacy" }}>
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Panel key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <InkText key={paragraph}>{paragraph}</InkText>
          ))}
        </Panel>
      ))}
    </PageFrame>
  );
}
