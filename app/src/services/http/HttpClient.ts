import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios"

const REQUEST_TIMEOUT_MS = 15_000

/** The axios client of the API. It sends `token` as the bearer header. */
export class HttpClient {
  token: string | null = null
  private readonly client: AxiosInstance

  constructor(apiUrl: string) {
    this.client = axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // A repeated filter is `companyId=a&companyId=b`, without brackets.
      paramsSerializer: { indexes: null },
      // A captive portal answers 200 with HTML; that must be an error.
      responseType: "json",
      transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
    })
  }

  sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    const authorization = this.token && `Bearer ${this.token}`
    return this.client.request<Data>({
      ...config,
      headers: { Authorization: authorization, ...config.headers },
    })
  }
}
