import type { ReactElement } from "react";
import { Controller, get, useFormContext, useFormState } from "react-hook-form";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { DateTimeField } from "@/desk/src/ui/date-time-field";
import { SelectField, TextAreaField, TextField } from "@/desk/src/ui/fields";

import type { StopValues } from "./stop-values";

/** The fields of one StopValues in the enclosing FormProvider, under `namePrefix` such as "stops.0.". */
export function StopFields({ namePrefix = "" }: { namePrefix?: string }): ReactElement {
  const { t, format } = useLocalization();
  const { register } = useFormContext();
  const { errors } = useFormState();

  function getFieldProps(
    field: keyof StopValues,
  ): ReturnType<typeof register> & { error?: { message?: string } } {
    const name = namePrefix + field;
    return {
      ...register(name, field === "radiusM" ? { valueAsNumber: true } : {}),
      error: get(errors, name),
    };
  }

  return (
    <div className="grid grid-cols-6 gap-x-2 gap-y-3">
      <TextField label={t("stop.name")} className="col-span-4" {...getFieldProps("name")} />
      <TextField
        label={t("stop.radius")}
        type="number"
        step={50}
        className="col-span-2"
        {...getFieldProps("radiusM")}
      />
      <TextField
        label={t("stop.coordinates")}
        placeholder="52.23, 21.01"
        className="col-span-6"
        {...getFieldProps("coordinates")}
      />
      <SelectField label={t("stop.type")} className="col-span-3" {...register(`${namePrefix}type`)}>
        <option value="task">{format.t("pointType.task")}</option>
        <option value="poi">{format.t("pointType.poi")}</option>
      </SelectField>
      <Controller
        name={`${namePrefix}dueAt`}
        render={({ field, fieldState }) => (
          <DateTimeField label={t("stop.dueAt")} className="col-span-3" error={fieldState.error} {...field} />
        )}
      />
      <TextAreaField label={t("field.driverNote")} className="col-span-6" {...getFieldProps("note")} />
    </div>
  );
}
