import { registerRootComponent } from "expo";
import { App } from "@/App";
import "@/background/tasks";

registerRootComponent(App);
