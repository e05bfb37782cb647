import { registerRootComponent } from "expo";

import { PanelPage } from "./panel/panel-page";
import { createPhonePage } from "./phone/create-phone-page";

const query = new URLSearchParams(location.search);
const serverUrl = query.get("server") ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error("The preview needs EXPO_PUBLIC_SERVER_URL or a ?server= parameter.");

// The panel page embeds the `?app` page in a frame, so that modals and window dimensions are the phone's.
registerRootComponent(query.has("app") ? createPhonePage(serverUrl) : PanelPage);
