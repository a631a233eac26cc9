export { ProjectListScreen as default } from "../../src/features/projects/ProjectListScreen";
