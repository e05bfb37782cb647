import { type ReactElement, useState } from "react";
import { useNavigate, useParams } from "react-router";

import { createDelivery, type Delivery, updateDelivery } from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";
import { fetchDelivery, useDelivery } from "@/desk/src/api/delivery-queries";
import { client } from "@/desk/src/api/session";
import { refetchDelivery } from "@/desk/src/api/use-action";
import { useDeliveryPath } from "@/desk/src/deliveries/use-delivery-path";
import { QueryContent } from "@/desk/src/ui/query-content";
import { AFTER_SAVE_NAVIGATION } from "@/desk/src/ui/unsaved-input";

import { DeliveryEditor } from "./delivery-editor";
import {
  createDuplicateValues,
  createEditValues,
  EMPTY_DELIVERY,
  toDeliveryInput,
  toDeliveryUpdate,
} from "./delivery-values";

/** With a `deliveryId` in the path, the form starts as a copy of that delivery. */
export function NewDeliveryPage(): ReactElement {
  const { deliveryId } = useParams();
  const originalQuery = useDelivery(deliveryId);
  if (!deliveryId) return <CreationEditor />;
  return (
    <QueryContent query={originalQuery}>
      {(original) => <CreationEditor key={original.id} original={original} />}
    </QueryContent>
  );
}

export function EditDeliveryPage(): ReactElement {
  const deliveryQuery = useDelivery(useParams().deliveryId);
  return (
    <QueryContent query={deliveryQuery}>
      {(delivery) => <UpdateEditor key={delivery.id} delivery={delivery} />}
    </QueryContent>
  );
}

function CreationEditor({ original }: { original?: Delivery }): ReactElement {
  const navigate = useNavigate();
  const getDeliveryPath = useDeliveryPath();
  return (
    <DeliveryEditor
      initialValues={original ? createDuplicateValues(original) : EMPTY_DELIVERY}
      initialRouteLine={original?.routeLine}
      cancelPath={getDeliveryPath(original?.id)}
      onSave={async (values, changedRouteLine) => {
        const body = toDeliveryInput(values, changedRouteLine ?? original?.routeLine ?? []);
        const { data: delivery } = await createDelivery({ client, body });
        await refetchDelivery(delivery.id);
        await navigate(`/deliveries/${delivery.id}/code?view=not_started`, AFTER_SAVE_NAVIGATION);
      }}
    />
  );
}

function UpdateEditor({ delivery }: { delivery: Delivery }): ReactElement {
  const navigate = useNavigate();
  const detailPath = useDeliveryPath()(delivery.id);
  const [initialValues] = useState(() => createEditValues(delivery));
  return (
    <DeliveryEditor
      editedDelivery={delivery}
      initialValues={initialValues}
      initialRouteLine={delivery.routeLine}
      cancelPath={detailPath}
      onSave={async (values, routeLine) => {
        const current = createEditValues(await fetchDelivery(delivery.id));
        const update = toDeliveryUpdate({ initial: initialValues, edited: values, current });
        const checklist = isBeforeStart(delivery.status) ? update.checklist : undefined;
        await updateDelivery({
          client,
          path: { id: delivery.id },
          body: { ...update, checklist, routeLine },
        });
        await refetchDelivery(delivery.id);
        await navigate(detailPath, AFTER_SAVE_NAVIGATION);
      }}
    />
  );
}
