import { registerApp } from "@dabba/mobile/register-app";
import { createDeviceServices } from "@dabba/mobile/services/device-services";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { createBrowserDeviceServices } from "./fakes/browser/device-services";
import { BrowserFrame } from "./panel/browser-frame";
import { createDevServices } from "./panel/dev-services";
import { persistOptions } from "./panel/option-store";
import { PhoneFrame } from "./panel/phone-frame";

async function startInBrowser() {
  // Detaches inactive tabs, which is the default only on a phone.
  enableScreens();
  persistOptions(localStorage);
  const services = createDevServices(await createBrowserDeviceServices());
  registerApp(services, (props) => <BrowserFrame services={services} {...props} />);
}

function startOnPhone() {
  const services = createDevServices(createDeviceServices());
  registerApp(services, (props) => <PhoneFrame services={services} {...props} />);
}

if (Platform.OS === "web") void startInBrowser();
else startOnPhone();
