import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { MdRoute } from "react-icons/md";

import type { Delivery, RouteLine } from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";
import { DocumentTitle } from "@/desk/src/app/document-title";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, ButtonLink } from "@/desk/src/ui/button";
import { DropOverlay } from "@/desk/src/ui/drop-overlay";
import { TextField } from "@/desk/src/ui/fields";
import { ErrorNotice } from "@/desk/src/ui/notice";
import { useUnsavedInput } from "@/desk/src/ui/unsaved-input";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { ChecklistSection } from "./checklist-section";
import { createDeliverySchema, type DeliveryValues } from "./delivery-values";
import { EditorMap } from "./editor-map";
import { EditorSection } from "./editor-section";
import { RouteSection } from "./route-section";
import { StopsSection } from "./stops-section";
import { useRoutePlan } from "./use-route-plan";
import { useStopList } from "./use-stop-list";

interface DeliveryEditorProps {
  /** Omitted for a new delivery. */
  editedDelivery?: Delivery;
  initialValues: DeliveryValues;
  initialRouteLine?: RouteLine;
  cancelPath: string;
  /** `changedRouteLine` is undefined when the route was neither imported nor removed. */
  onSave(values: DeliveryValues, changedRouteLine: RouteLine | undefined): Promise<void>;
}

export function DeliveryEditor({
  editedDelivery,
  initialValues,
  initialRouteLine,
  cancelPath,
  onSave,
}: DeliveryEditorProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [changedRouteLine, setChangedRouteLine] = useState<RouteLine>();
  const { form, errors, submission } = useSubmitForm<DeliveryValues>({
    schema: createDeliverySchema(localization),
    defaultValues: initialValues,
    fieldsByErrorCode: { code_invalid: "code", code_taken: "code" },
    onSubmit: (values) => onSave(values, changedRouteLine),
  });
  const stopList = useStopList(form);
  const routePlan = useRoutePlan(changedRouteLine ?? initialRouteLine, ({ routeLine, stops }) => {
    if (routeLine.length > 0) setChangedRouteLine(routeLine);
    stopList.addImportedStops(stops);
  });
  useUnsavedInput(submission.isDirty || changedRouteLine !== undefined);
  const title = editedDelivery ? t("editor.editTitle") : t("navigation.newDelivery");

  return (
    <FormProvider {...form}>
      <DocumentTitle title={title} />
      <div {...routePlan.dropzone.getRootProps({ className: "relative flex min-w-0 flex-1" })}>
        <form
          noValidate
          onSubmit={submission.submitForm}
          className="flex w-[480px] shrink-0 flex-col border-r xl:w-[540px]"
        >
          <div className="relative min-h-0 flex-1 divide-y overflow-y-auto">
            <div className="grid grid-cols-2 gap-3 p-5">
              <h1 className="col-span-2 text-xl font-bold tracking-tight">{title}</h1>
              <TextField
                label={t("editor.title")}
                placeholder={t("editor.titleExample")}
                autoFocus
                className="col-span-2"
                error={errors.title}
                {...form.register("title")}
              />
              <TextField
                label={t("editor.plate")}
                placeholder={t("editor.optional")}
                error={errors.vehiclePlate}
                {...form.register("vehiclePlate")}
              />
              <TextField
                label={t("code.title")}
                placeholder={t("editor.generatedCode")}
                error={errors.code}
                {...form.register("code")}
                disabled={editedDelivery !== undefined}
              />
            </div>
            <RouteSection routePlan={routePlan} onRemove={() => setChangedRouteLine([])} />
            <StopsSection stopList={stopList} />
            {!editedDelivery || isBeforeStart(editedDelivery.status) ? (
              <ChecklistSection />
            ) : (
              <EditorSection title={t("detail.tab.checklist")} description={t("editor.checklistLocked")} />
            )}
          </div>
          <div className="space-y-3 border-t px-5 py-3">
            <ErrorNotice error={submission.error} />
            <div className="flex gap-2">
              <ButtonLink to={cancelPath}>{t("action.cancel")}</ButtonLink>
              <Button type="submit" variant="primary" className="flex-1" isPending={submission.isPending}>
                {editedDelivery ? t("action.save") : t("editor.create")}
              </Button>
            </div>
          </div>
        </form>
        <EditorMap routePlan={routePlan} stopList={stopList} />
        <input
          {...routePlan.dropzone.getInputProps({ accept: ".gpx,.kml,.kmz,.geojson,.json", hidden: true })}
        />
        {routePlan.dropzone.isDragActive && <DropOverlay icon={MdRoute} text={t("route.dropFile")} />}
      </div>
    </FormProvider>
  );
}
