import { registerRootComponent } from "expo";
import { NativeTabNavigator } from "./components/navigation/NativeTabNavigator";
import { Root } from "./Root";
import { registerAndroidWidget } from "./services/android-widget/android-widget";
import { createDeviceServices } from "./services/device";

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} TabNavigator={NativeTabNavigator} />);
registerAndroidWidget(services.userDataStorage);
