<resources>
    <color name="brand_primary">#C2330F</color>
    <color name="brand_background">#FFFFFF</color>
</resources>
