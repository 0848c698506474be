<resources>
    <color name="brand">#14332F</color>
    <color name="accent">#7FD0C1</color>
</resources>
