import "@expo/metro-runtime";
import "react-native-get-random-values";
import "./global.css";

import { registerRootComponent } from "expo";

import { AppRoot } from "./src/AppRoot";
import { createNativeServices } from "./src/services/native/createNativeServices";

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
