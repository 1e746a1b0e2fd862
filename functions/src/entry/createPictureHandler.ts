export { createPictureHandler } from "@functions/pictures/createPictureHandler"
