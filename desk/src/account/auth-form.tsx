import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { LanguageSelect } from "@/desk/src/preferences/language-select";
import { BrandLogo } from "@/desk/src/ui/brand-logo";
import { Button } from "@/desk/src/ui/button";
import { ErrorNotice } from "@/desk/src/ui/notice";
import type { Submission } from "@/desk/src/ui/use-submit-form";

import { RouteIllustration } from "./route-illustration";

interface AuthFormProps extends PropsWithChildren {
  title: string;
  description: string;
  submission: Submission;
  submitLabel: string;
  footer: ReactNode;
}

/** The page of each form that precedes signing in. */
export function AuthForm({
  title,
  description,
  submission,
  submitLabel,
  footer,
  children,
}: AuthFormProps): ReactElement {
  return (
    <div className="flex min-h-dvh bg-background">
      <title>{`${title} · Kilopost`}</title>
      <div className="flex min-w-0 flex-1 flex-col px-8 py-6">
        <header className="flex items-center justify-between">
          <BrandLogo />
          <LanguageSelect />
        </header>
        <main className="m-auto w-full max-w-sm pb-16 pt-8">
          <h1 className="text-[28px] font-extrabold leading-9 tracking-tight">{title}</h1>
          <p className="mt-1 break-words text-textSecondary">{description}</p>
          <form noValidate onSubmit={submission.submitForm} className="mt-7 flex flex-col gap-4">
            {children}
            <ErrorNotice error={submission.error} />
            <Button
              type="submit"
              variant="primary"
              className="mt-2 min-h-11"
              isPending={submission.isPending}
            >
              {submitLabel}
            </Button>
          </form>
          <div className="mt-3 flex justify-center">{footer}</div>
        </main>
      </div>
      <RouteIllustration />
    </div>
  );
}
