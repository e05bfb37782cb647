import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { MdChecklist } from "react-icons/md";
import { z } from "zod/v3";

import {
  type ChecklistTemplate,
  type ChecklistTemplateItem,
  createChecklistTemplate,
  deleteChecklistTemplate,
  listChecklistTemplates,
} from "@/common/api";
import { NAME_MAX_LENGTH } from "@/common/api/input-limits";
import { client } from "@/desk/src/api/session";
import { refetchQueries } from "@/desk/src/api/use-action";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { SavedItemChip } from "@/desk/src/ui/chips";
import { TextField } from "@/desk/src/ui/fields";
import { FormDialog } from "@/desk/src/ui/form-dialog";
import { ErrorNotice } from "@/desk/src/ui/notice";
import { createRequiredTextSchema } from "@/desk/src/ui/text-schema";
import { showToast } from "@/desk/src/ui/toast";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

const TEMPLATES_KEY = ["checklist-templates"];

export function TemplateChips({ onSelect }: { onSelect(template: ChecklistTemplate): void }): ReactElement {
  const { data: templates, error } = useQuery({
    queryKey: TEMPLATES_KEY,
    queryFn: async () => (await listChecklistTemplates({ client })).data.items,
  });
  if (!templates) return <ErrorNotice error={error} />;
  return (
    <div className="flex flex-wrap gap-1.5 empty:hidden">
      {templates.map((template) => (
        <SavedItemChip
          key={template.id}
          icon={MdChecklist}
          name={template.name}
          onSelect={() => onSelect(template)}
          deleteItem={() => deleteTemplate(template.id)}
        />
      ))}
    </div>
  );
}

export function SaveTemplateDialog({
  items,
  onClose,
}: {
  items: ChecklistTemplateItem[];
  onClose(): void;
}): ReactElement {
  const { t, format } = useLocalization();
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ name: createRequiredTextSchema(format, NAME_MAX_LENGTH) }),
    defaultValues: { name: "" },
    async onSubmit({ name }) {
      await createChecklistTemplate({
        client,
        body: { name, items: items.map(({ label, requiresPhoto }) => ({ label, requiresPhoto })) },
      });
      await refetchQueries(TEMPLATES_KEY);
      showToast(t("savedItem.saved", { name }));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("checklist.saveTemplate")}
      description={t("checklist.templateDescription")}
      submission={submission}
      submitLabel={t("action.save")}
      onClose={onClose}
    >
      <TextField label={t("checklist.templateName")} error={errors.name} {...form.register("name")} />
    </FormDialog>
  );
}

async function deleteTemplate(id: string): Promise<void> {
  await deleteChecklistTemplate({ client, path: { id } });
  await refetchQueries(TEMPLATES_KEY);
}
