import type { PropsWithChildren, ReactElement } from "react";

import { Button } from "@/desk/src/ui/button";
import { ErrorNotice } from "@/desk/src/ui/notice";
import { useUnsavedInput } from "@/desk/src/ui/unsaved-input";
import type { Submission } from "@/desk/src/ui/use-submit-form";

interface SettingsSectionProps extends PropsWithChildren {
  title: string;
  description: string;
}

export function SettingsSection({ title, description, children }: SettingsSectionProps): ReactElement {
  return (
    <section className="grid gap-x-10 gap-y-4 rounded-card border bg-surface p-6 lg:grid-cols-[1fr_2fr]">
      <div>
        <h2 className="text-base font-bold">{title}</h2>
        <p className="text-[13px] text-textSecondary">{description}</p>
      </div>
      {children}
    </section>
  );
}

export function SettingsForm({
  submission,
  submitLabel,
  children,
  ...props
}: SettingsSectionProps & { submission: Submission; submitLabel: string }): ReactElement {
  useUnsavedInput(submission.isDirty);
  return (
    <SettingsSection {...props}>
      <form noValidate onSubmit={submission.submitForm} className="flex flex-col gap-4">
        <div className="grid grid-cols-2 gap-4">{children}</div>
        <ErrorNotice error={submission.error} />
        <Button
          type="submit"
          variant={submission.isDirty ? "primary" : "secondary"}
          className="self-end"
          isPending={submission.isPending}
        >
          {submitLabel}
        </Button>
      </form>
    </SettingsSection>
  );
}
