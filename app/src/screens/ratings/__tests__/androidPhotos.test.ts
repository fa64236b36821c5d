import { exists, moveFile, unlink } from "@dr.pogodin/react-native-fs"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { photos } from "platform/android/photos"
import { AppState, type AppStateStatus, Linking } from "react-native"
import { Image as ImageCompressor } from "react-native-compressor"
import { launchImageLibrary } from "react-native-image-picker"
import {
  Camera,
  type CameraDevice,
  useCameraDevice,
  VisionCamera,
} from "react-native-vision-camera"
import { pressButton } from "testing/actions"
import { createFakeServices } from "testing/createFakeServices"
import { renderRatingForm } from "testing/ratingActions"
import { ids } from "testing/records"

const mockCapturePhotoToFile = jest.fn()
const mockGetDefaultCamera = jest.fn()

jest.mock("react-native-vision-camera", () => ({
  Camera: "Camera",
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  VisionCamera: {
    cameraPermissionStatus: "not-determined",
    requestCameraPermission: jest.fn(),
    createDeviceFactory: async () => ({
      getDefaultCamera: mockGetDefaultCamera,
    }),
  },
}))
jest.mock("react-native-image-picker", () => ({
  launchImageLibrary: jest.fn(),
}))
jest.mock("react-native-compressor", () => ({ Image: { compress: jest.fn() } }))
jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/files",
  exists: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}))

const STORED_URI = expect.stringMatching(/^file:\/\/\/files\/[\w-]+\.jpg$/)

function setBackCamera(device: Partial<CameraDevice> | undefined) {
  mockGetDefaultCamera.mockReturnValue(device)
  jest.mocked(useCameraDevice).mockReturnValue(device as CameraDevice)
}

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState
  const { calls } = jest.mocked(AppState.addEventListener).mock
  calls.forEach(([, listener]) => listener(appState))
}

beforeEach(() => {
  jest.clearAllMocks()
  setAppState("active")
  setBackCamera({ hasFlash: true })
  mockCapturePhotoToFile.mockResolvedValue({ filePath: "/cache/camera.jpg" })
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(true)
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: "file:///cache/a.jpg", fileName: "a.jpg", fileSize: 900 }],
  })
  jest.mocked(ImageCompressor.compress).mockResolvedValue("file:/cache/b.jpg")
  jest.mocked(exists).mockResolvedValue(true)
})

async function renderForm() {
  await renderRatingForm({ ...createFakeServices(), photos })
}

async function renderCamera() {
  await renderForm()
  await pressButton("Câmera")
  const camera = screen.UNSAFE_getByType(Camera)
  fireEvent(camera, "started")
  return camera
}

function listCompressedUris() {
  return jest.mocked(ImageCompressor.compress).mock.calls.map(([uri]) => uri)
}

describe("camera", () => {
  it("adds only the accepted photo after a retake", async () => {
    await renderCamera()
    mockCapturePhotoToFile.mockResolvedValueOnce({ filePath: "/cache/bad.jpg" })
    await pressButton("Tirar foto")
    await pressButton("Tirar outra")
    await pressButton("Tirar foto")

    await pressButton("Usar foto")

    expect(listCompressedUris()).toEqual(["file:///cache/camera.jpg"])
    expect(await screen.findByLabelText("Foto 1 enviada")).toBeOnTheScreen()
  })

  it("adds nothing when it is closed", async () => {
    await renderCamera()
    await pressButton("Tirar foto")

    await pressButton("Fechar a câmera")

    expect(screen.getByText("0 de 6")).toBeOnTheScreen()
  })

  it("fires the flash once it is turned on", async () => {
    await renderCamera()
    await pressButton("Ligar o flash")

    await pressButton("Tirar foto")

    expect(mockCapturePhotoToFile).toHaveBeenCalledWith({ flashMode: "on" }, {})
  })

  it("has no flash button on a device without a flash", async () => {
    setBackCamera({ hasFlash: false })

    await renderCamera()

    expect(screen.getByLabelText("Tirar foto")).toBeEnabled()
    expect(screen.queryByLabelText("Ligar o flash")).toBeNull()
  })

  it.each([
    ["in the background", () => setAppState("background")],
    [
      "below another screen",
      () => navigationRef.navigate("OrderDetail", { orderId: ids.order }),
    ],
  ])("is inactive %s", async (_situation, leaveCamera) => {
    const camera = await renderCamera()
    expect(camera.props.isActive).toBe(true)

    await act(async () => leaveCamera())

    expect(camera.props.isActive).toBe(false)
  })

  it("reports a failed capture and stays ready", async () => {
    await renderCamera()
    mockCapturePhotoToFile.mockRejectedValueOnce(new Error("Camera is closed"))

    await pressButton("Tirar foto")

    expect(screen.getByText(/Não foi possível tirar a foto/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Tirar foto")).toBeEnabled()
  })

  it("offers the gallery when its session fails", async () => {
    fireEvent(await renderCamera(), "error", new Error("Camera in use"))

    await pressButton("Usar a galeria")

    expect(await screen.findByLabelText("Foto 1 enviada")).toBeOnTheScreen()
  })

  it("offers the gallery on a device without a camera", async () => {
    setBackCamera(undefined)
    await renderForm()

    await pressButton("Câmera")

    expect(screen.getByText(/A câmera não está disponível/)).toBeOnTheScreen()
    expect(screen.getByText("Usar a galeria")).toBeOnTheScreen()
  })
})

describe("denied camera permission", () => {
  beforeEach(async () => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false)
    await renderForm()
    await pressButton("Câmera")
  })

  it("offers the gallery", async () => {
    await pressButton("Usar a galeria")

    expect(screen.getByLabelText("Foto 1 enviada")).toBeOnTheScreen()
  })

  it("offers the system settings", async () => {
    await pressButton("Configurações")

    expect(Linking.openSettings).toHaveBeenCalled()
  })
})

describe("gallery", () => {
  beforeEach(renderForm)

  it("limits the selection to the photos that still fit", async () => {
    await pressButton("Galeria")

    await pressButton("Galeria")

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: "photo",
      selectionLimit: 5,
    })
  })

  it("moves the compressed file out of the cache", async () => {
    await pressButton("Galeria")

    expect(moveFile).toHaveBeenCalledWith("file:///cache/b.jpg", STORED_URI)
  })

  it("deletes the file of a removed photo", async () => {
    await pressButton("Galeria")

    await pressButton("Remover a foto 1")

    expect(unlink).toHaveBeenLastCalledWith(STORED_URI)
  })

  it("shows no error when it is cancelled", async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true })

    await pressButton("Galeria")

    expect(screen.getByText("0 de 6")).toBeOnTheScreen()
    expect(screen.queryByRole("alert")).toBeNull()
  })

  it("reports a failure of the picker", async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: "others" })

    await pressButton("Galeria")

    expect(screen.getByRole("alert")).toHaveTextContent(/obter as fotos/)
  })

  it("names a file that cannot be decoded", async () => {
    jest.mocked(ImageCompressor.compress).mockRejectedValue(new Error("width"))

    await pressButton("Galeria")

    expect(screen.getByRole("alert")).toHaveTextContent(
      "a.jpg: O arquivo está incompleto ou não é uma foto JPEG, PNG ou WebP."
    )
  })

  it("reports a stored file that has disappeared", async () => {
    jest.mocked(exists).mockResolvedValue(false)

    await pressButton("Galeria")

    expect(screen.getByRole("alert")).toHaveTextContent(
      /não tem mais o arquivo/
    )
  })
})
