<resources>
    <string name="app_name">Tamarack</string>
    <string name="channel_closure_name">Closures</string>
    <string name="channel_closure_description">A favorite place, or part of it, is closed.</string>
    <string name="channel_warning_name">Warnings</string>
    <string name="channel_warning_description">Hazards and conditions at your favorite places.</string>
    <string name="channel_info_name">Updates</string>
    <string name="channel_info_description">Other news from your favorite places.</string>
</resources>
