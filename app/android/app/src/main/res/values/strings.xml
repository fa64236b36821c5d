<resources>
    <string name="app_name">Matula</string>
    <!-- LOGO_PATH of domain/src/brand.ts, in a 48 x 48 viewport. -->
    <string name="logo_path" translatable="false">M4 23h40M8 23l2 12a6 6 0 0 0 6 5h16a6 6 0 0 0 6-5l2-12M16 7c-3 3 3 6 0 9M24 7c-3 3 3 6 0 9M32 7c-3 3 3 6 0 9</string>
</resources>
