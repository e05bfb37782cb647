import { type KeyboardEvent, type ReactElement, useState } from "react";
import { useFieldArray, useFormContext, useFormState, useWatch } from "react-hook-form";
import { MdAdd, MdBookmarkAdd, MdClose } from "react-icons/md";

import type { ChecklistTemplate } from "@/common/api";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, IconButton } from "@/desk/src/ui/button";
import { TextField } from "@/desk/src/ui/fields";

import { SaveTemplateDialog, TemplateChips } from "./checklist-templates";
import { type DeliveryValues, omitBlankItems } from "./delivery-values";
import { EditorSection } from "./editor-section";

const EMPTY_ITEM = { label: "", requiresPhoto: false };

export function ChecklistSection(): ReactElement {
  const { t } = useLocalization();
  const form = useFormContext<DeliveryValues>();
  const { errors } = useFormState<DeliveryValues>({ name: "checklist" });
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: "checklist" });
  const filledItems = omitBlankItems(useWatch({ control: form.control, name: "checklist" }));
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);

  /** Adds to the items that are there, so that templates combine and nothing typed is lost. */
  function applyTemplate({ items }: ChecklistTemplate): void {
    const labels = new Set(filledItems.map((item) => item.label));
    append(
      items.filter((item) => !labels.has(item.label)),
      { shouldFocus: false },
    );
  }

  function insertOnEnter(event: KeyboardEvent, index: number): void {
    if (event.key !== "Enter") return;
    event.preventDefault();
    insert(index + 1, EMPTY_ITEM);
  }

  return (
    <EditorSection
      title={t("detail.tab.checklist")}
      description={t("editor.checklistDescription")}
      error={errors.checklist}
    >
      <TemplateChips onSelect={applyTemplate} />
      <ol className="space-y-2 empty:hidden">
        {fields.map((field, index) => {
          const label = t("checklist.item", { number: index + 1 });
          return (
            <li key={field.id} className="flex items-start gap-1">
              <TextField
                label={label}
                isLabelHidden
                className="flex-1"
                error={errors.checklist?.[index]?.label}
                onKeyDown={(event) => insertOnEnter(event, index)}
                {...form.register(`checklist.${index}.label`)}
              />
              <label className="flex min-h-10 cursor-pointer items-center gap-1.5 pl-2 pr-1 text-[13px] font-medium">
                <input
                  type="checkbox"
                  className="size-4 accent-brand"
                  {...form.register(`checklist.${index}.requiresPhoto`)}
                />
                {t("checklist.withPhoto")}
              </label>
              <IconButton
                size="small"
                variant="ghost"
                icon={MdClose}
                label={t("action.deleteNamed", { name: label })}
                className="mt-1"
                onClick={() => remove(index)}
              />
            </li>
          );
        })}
      </ol>
      <div className="flex flex-wrap justify-between gap-2">
        <Button size="small" icon={MdAdd} onClick={() => append(EMPTY_ITEM)}>
          {t("checklist.addItem")}
        </Button>
        {filledItems.length > 0 && (
          <Button
            size="small"
            variant="ghost"
            icon={MdBookmarkAdd}
            onClick={async () => setIsSavingTemplate(await form.trigger("checklist"))}
          >
            {t("checklist.saveTemplate")}
          </Button>
        )}
      </div>
      {isSavingTemplate && (
        <SaveTemplateDialog items={filledItems} onClose={() => setIsSavingTemplate(false)} />
      )}
    </EditorSection>
  );
}
