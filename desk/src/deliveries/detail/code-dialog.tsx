import { useQuery } from "@tanstack/react-query";
import { QRCodeSVG } from "qrcode.react";
import type { ReactElement } from "react";
import { MdInfo, MdMail } from "react-icons/md";
import { z } from "zod/v3";

import { type Delivery, emailDeliveryCode } from "@/common/api";
import { LanguageSchema } from "@/common/api/generated/schemas.gen";
import { createJoinLink } from "@/common/delivery/delivery-code";
import { createAccountFields } from "@/common/forms/account-fields";
import { publicConfigQuery } from "@/desk/src/api/public-client";
import { client } from "@/desk/src/api/session";
import { LanguageOptions } from "@/desk/src/preferences/language-select";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button } from "@/desk/src/ui/button";
import { CopyButton } from "@/desk/src/ui/copy-button";
import { Dialog } from "@/desk/src/ui/dialog";
import { SelectField, TextField } from "@/desk/src/ui/fields";
import { ErrorNotice, Notice } from "@/desk/src/ui/notice";
import { showToast } from "@/desk/src/ui/toast";
import { confirmDiscard } from "@/desk/src/ui/unsaved-input";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

export function CodeDialog({ delivery, onClose }: { delivery: Delivery; onClose(): void }): ReactElement {
  const { t, format } = useLocalization();
  const { data: config } = useQuery(publicConfigQuery);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ email: createAccountFields(format).email, language: z.enum(LanguageSchema.enum) }),
    defaultValues: { email: "", language: format.language },
    fieldsByErrorCode: { email_invalid: "email" },
    async onSubmit(body): Promise<void> {
      await emailDeliveryCode({ client, path: { id: delivery.id }, body });
      form.reset();
      showToast(t("code.sent", { email: body.email }));
    },
  });

  async function requestClose(): Promise<void> {
    if (!submission.isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Dialog
      title={t("code.title")}
      description={t("code.description", { title: delivery.title })}
      className="max-w-lg"
      onClose={requestClose}
    >
      <div className="mb-5 flex items-center justify-between gap-4 rounded-card border border-brand bg-brand/7 p-4 pl-6">
        <div className="min-w-0">
          <p className="mb-3 select-all break-all font-mono text-[32px] font-bold leading-10 tracking-wider">
            {delivery.code}
          </p>
          <CopyButton variant="primary" text={delivery.code} />
        </div>
        <QRCodeSVG
          value={createJoinLink(delivery.code)}
          size={148}
          marginSize={3}
          title={t("code.qrCode")}
          className="shrink-0 rounded-xl"
        />
      </div>
      {config?.mailEnabled === false ? (
        <Notice tone="textSecondary" icon={MdInfo}>
          {format.t("error.mail_unavailable")}
        </Notice>
      ) : (
        <form noValidate onSubmit={submission.submitForm} className="flex flex-col gap-3">
          <div className="grid grid-cols-[2fr_1fr] gap-2">
            <TextField
              label={t("code.driverEmail")}
              type="email"
              error={errors.email}
              {...form.register("email")}
            />
            <SelectField label={t("field.language")} {...form.register("language")}>
              <LanguageOptions />
            </SelectField>
          </div>
          <ErrorNotice error={submission.error} />
          <Button type="submit" icon={MdMail} isPending={submission.isPending}>
            {t("code.send")}
          </Button>
        </form>
      )}
    </Dialog>
  );
}
